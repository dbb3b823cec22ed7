import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '@/components/kit';

const EXAMPLES = [
  { name: 'dish', icon: Soup },
  { name: 'order', icon: Sandwich },
  { name: 'recipe', icon: ClipboardList },
] as const;

export function ExampleList({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('typeMeal.examples.title')}>
      <ListGroup>
        {EXAMPLES.map(({ name, icon }) => {
          const text = t(`typeMeal.examples.${name}.text`);
          return (
            <ListRow
              key={name}
              icon={icon}
              title={t(`typeMeal.examples.${name}.title`)}
              hint={text.replaceAll('\n', ' · ')}
              onPress={() => onSelect(text)}
              testID={`example-${name}`}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
