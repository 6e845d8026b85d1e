import { useState } from 'react';
import { Button, Card, Section, Text } from '@/components/ui';
import { useTranslation } from '@/locales';

const FOLDED_LINES = 7;
const LONG_TEXT_LETTERS = 600;

export function DescriptionCard({ text }: { text: string }) {
  const { t } = useTranslation('listing');
  const [open, setOpen] = useState(false);
  if (!text) return null;
  const long = text.length > LONG_TEXT_LETTERS || text.split('\n').length > 2 * FOLDED_LINES;
  return (
    <Card>
      <Section title={t('description.title')}>
        <Text selectable numberOfLines={long && !open ? FOLDED_LINES : undefined}>
          {text}
        </Text>
        {long && (
          <Button
            small
            variant="ghost"
            title={t(open ? 'description.less' : 'description.more')}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
          />
        )}
      </Section>
    </Card>
  );
}
