import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { space } from '@/constants';
import { useTranslation } from '@/locales';
import { Banner, Button, ShiftGuard } from '../ui';

const SHOWN_CHARACTERS = 80;

const shortened = (text: string) =>
  text.length > SHOWN_CHARACTERS ? `${text.slice(0, SHOWN_CHARACTERS)}…` : text;

interface Props {
  /** The fields that both devices changed, as the other one left them. */
  theirs: { label: string; value: string }[];
  onChoose: (side: 'mine' | 'theirs') => void;
}

/** Nothing is saved until the user has chosen between their change and the other device's. */
export function ClashNotice({ theirs, onChoose }: Props) {
  const { t } = useTranslation();
  const lines = theirs.map(({ label, value }) =>
    t('clash.theirs', { label, value: shortened(value) || t('clash.empty') }),
  );
  return (
    <>
      <Banner tone="bad" icon={TriangleAlert} title={t('clash.title')} detail={lines.join('\n')} />
      <ShiftGuard replacing keys={[]} style={styles.choices}>
        <Button
          small
          variant="secondary"
          title={t('clash.useTheirs')}
          onPress={() => onChoose('theirs')}
          style={styles.choice}
        />
        <Button
          small
          variant="secondary"
          title={t('clash.keepMine')}
          onPress={() => onChoose('mine')}
          style={styles.choice}
        />
      </ShiftGuard>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: space.sm },
  choice: { flex: 1 },
});
