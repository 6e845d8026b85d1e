import { filterFits } from '@kvartal/shared';
import { Toggle } from '@/components/ui';
import { useTranslation } from '@/locales';
import type { FilterForm } from './form';

interface Props {
  name:
    | 'notFirstOrLast'
    | 'newbuildOnly'
    | 'withPhotos'
    | 'noAgencies'
    | 'belowEstimate'
    | 'priceCut'
    | 'cheaperElsewhere';
  hint?: string;
  form: FilterForm;
}

/** A filter that is on or off. It is left out where it does not fit, or nothing could meet it. */
export function SwitchRow({ name, hint, form: { query, picked, pick, offered } }: Props) {
  const { t } = useTranslation('search');
  if (!filterFits(name, query) || !offered.hasSwitch(name)) return null;
  return (
    <Toggle
      label={t(`filters.${name}`)}
      hint={hint}
      value={picked[name] ?? false}
      onChange={(on) => pick({ [name]: on })}
    />
  );
}
