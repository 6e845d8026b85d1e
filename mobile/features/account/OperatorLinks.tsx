import { Linking, StyleSheet, View } from 'react-native';
import { Button, toast } from '@/components/ui';
import { useTranslation } from '@/locales';
import { useServerInfo } from '@/services/server-info';

const LINKS = ['privacyUrl', 'termsUrl', 'contactUrl'] as const;

/** The privacy policy, terms and contact that the server's operator has set. */
export function OperatorLinks() {
  const { t } = useTranslation(['account', 'listing']);
  const info = useServerInfo();
  const open = (url: string) =>
    void Linking.openURL(url).catch(() => toast(t('listing:openFailed')));
  return (
    <View style={styles.links}>
      {LINKS.map((name) => {
        const url = info?.[name];
        return url ? (
          <Button key={name} small variant="ghost" title={t(name)} onPress={() => open(url)} />
        ) : null;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
