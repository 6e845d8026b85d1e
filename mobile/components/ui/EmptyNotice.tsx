import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corner, space, themedStyles } from '@/constants';
import type { Action } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

/** Stands where content is missing, and says what to do next. */
export function EmptyNotice({ icon, title, message, action, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <View style={styles.disc}>
        <Icon icon={icon} color="link" size={28} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" centered>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
  },
  disc: {
    marginBottom: space.sm,
    padding: 18,
    borderRadius: corner.full,
    backgroundColor: colors.accentTint,
  },
  action: { minWidth: 160, marginTop: space.sm },
}));
