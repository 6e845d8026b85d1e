import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { space, themedStyles } from '@/constants';
import { useTranslation } from '@/locales';
import { Button } from './Button';
import { Card } from './Card';
import { InsideSheet } from './Tappable';
import { Text } from './Text';

interface Props {
  open: boolean;
  title: string;
  message?: string;
  confirmTitle: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** The app's own dialog, since `Alert.alert` does nothing on the web. */
export function ConfirmPrompt(props: Props) {
  const { open, title, message, confirmTitle, destructive, loading, onConfirm, onCancel } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={open}
      onRequestClose={onCancel}
    >
      <InsideSheet value={false}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
            <Card style={styles.dialog}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message ? <Text>{message}</Text> : null}
              {props.children}
              <Button
                title={confirmTitle}
                variant={destructive ? 'danger' : 'primary'}
                loading={loading}
                onPress={onConfirm}
                style={styles.confirm}
              />
              <Button title={t('cancel')} variant="ghost" small onPress={onCancel} />
            </Card>
          </ScrollView>
        </KeyboardAvoidingView>
      </InsideSheet>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: { width: '100%', maxWidth: 400, padding: space.lg, paddingBottom: space.md },
  confirm: { marginTop: space.sm },
}));
