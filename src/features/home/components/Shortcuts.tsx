import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Repeat from 'lucide-react-native/icons/repeat';
import Salad from 'lucide-react-native/icons/salad';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/kit';

const SHORTCUTS = [
  { name: 'repeat', icon: Repeat, route: 'EatAgain' },
  { name: 'ideas', icon: Salad, route: 'MealIdeas' },
  { name: 'recipes', icon: BookOpen, route: 'SavedRecipes' },
] as const;

export function Shortcuts({ canEatAgain }: { canEatAgain: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      {SHORTCUTS.filter(({ name }) => canEatAgain || name !== 'repeat').map(({ name, icon, route }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`home.${name}.title`)}
          hint={t(`home.${name}.hint`)}
          onPress={() => navigation.navigate(route)}
          testID={`home-${name}`}
        />
      ))}
    </ListGroup>
  );
}
