import { FACTS, factsOfKind, type FactName, type ListingSummary } from '@kvartal/shared';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui';
import { IconLine } from '../IconLine';
import { dotted, useListingWords } from '../useListingWords';
import { factLabel, factPhrase } from '@/locales/fact-texts';

const WARNINGS: FactName[] = factsOfKind('flag').filter((fact) => FACTS[fact].warning);

/** Every card says these in its title, terms or whereabouts. */
const ALWAYS_SAID: FactName[] = [
  'officeClass',
  'deposit',
  'feePct',
  'complex',
  'completionYear',
  'highway',
  'mkadKm',
];

/** What makes a price mean less than it seems to: апартаменты, an opening bid, VAT on top. */
export function FactWarnings({ listing: { facts } }: { listing: ListingSummary }) {
  const { language } = useListingWords();
  const warnings = WARNINGS.filter((fact) => facts[fact]);
  if (warnings.length === 0) return null;
  return (
    <View style={styles.warnings}>
      {warnings.map((fact) => (
        <Badge
          key={fact}
          tone="warning"
          icon={TriangleAlert}
          label={factPhrase(fact, true, language)}
        />
      ))}
    </View>
  );
}

interface Props {
  listing: ListingSummary;
  filteredOn: readonly FactName[];
}

/** The listing's values of the facts that the search asked for, and those that it does not state. */
export function FilteredFacts({ listing: { facts }, filteredOn }: Props) {
  const { t, language } = useListingWords();
  const asked = filteredOn.filter((fact) => !WARNINGS.includes(fact));
  const unstated = asked.filter((fact) => facts[fact] === undefined);
  const names = unstated.map((fact) => factLabel(fact, language)).join(', ');
  const text = dotted([
    ...asked
      .filter((fact) => !unstated.includes(fact) && !ALWAYS_SAID.includes(fact))
      .map((fact) => factPhrase(fact, facts[fact]!, language)),
    names && t('facts.unstated', { names }),
  ]);
  return text ? (
    <IconLine icon={ListChecks} color="body" testID="card-facts">
      {text}
    </IconLine>
  ) : null;
}

const styles = StyleSheet.create({
  warnings: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: 2 },
});
