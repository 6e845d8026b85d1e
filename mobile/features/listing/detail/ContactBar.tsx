import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { space } from '@/constants';
import { callPhone, copyText } from './outside-actions';

export function ContactBar({ phone }: { phone: string }) {
  const { t } = useTranslation('listing');
  return (
    <View style={styles.bar}>
      <Button
        icon={Phone}
        title={t('seller.call')}
        onPress={() => void callPhone(phone)}
        style={[styles.button, styles.main]}
      />
      <Button
        icon={Copy}
        variant="secondary"
        title={t('seller.copy')}
        onPress={() => void copyText(phone, t('seller.copied'))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: 12 },
  main: { flexGrow: 4 },
});
