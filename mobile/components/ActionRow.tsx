import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { size } from '@/constants';
import { Icon, Tappable, Text } from './ui';

interface Props {
  icon: LucideIcon;
  title: string;
  destructive?: boolean;
  onPress: () => void;
}

/** One line of a menu. */
export function ActionRow({ icon, title, destructive, onPress }: Props) {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Icon icon={icon} color={destructive ? 'bad' : 'link'} />
      <Text color={destructive ? 'bad' : 'heading'} style={styles.title}>
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: size.input },
  title: { flex: 1 },
});
