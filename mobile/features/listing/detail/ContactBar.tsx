import type { ListingDetail } from '@kvartal/shared';
import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Text } from '@/components/ui';
import { space } from '@/constants';
import { shortMoneyText } from '../card/card-texts';
import { otherContactOf, sellerText } from '../history/offer-texts';
import { callPhone, copyText } from '../outside-actions';
import { dotted, useListingWords } from '../useListingWords';

/** When the phone is not the headline's, Call says whose it is and what they ask. */
export function ContactBar({ listing, phone }: { listing: ListingDetail; phone: string }) {
  const words = useListingWords();
  const { t, language } = words;
  const other = otherContactOf(listing);
  const price = other && shortMoneyText(other.believedPrice, language);
  const copy = () => void copyText(phone, t('seller.copied'));
  return (
    <View style={styles.bar}>
      {other && (
        <Text
          variant="caption"
          color="body"
          numberOfLines={1}
          style={styles.whose}
          testID="contact-owner"
        >
          {dotted([sellerText(other, words), t('history.onSite', { site: other.sourceSite })])}
        </Text>
      )}
      <Button
        icon={Phone}
        title={dotted([t('seller.call'), price])}
        onPress={() => void callPhone(phone)}
        style={[styles.button, styles.main]}
      />
      {other ? (
        <IconButton
          icon={Copy}
          ground="raised"
          color="link"
          label={t('seller.copy')}
          onPress={copy}
        />
      ) : (
        <Button
          icon={Copy}
          variant="secondary"
          title={t('seller.copy')}
          onPress={copy}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  whose: { width: '100%', textAlign: 'center' },
  button: { flexGrow: 1, paddingHorizontal: 12 },
  main: { flexGrow: 4 },
});
