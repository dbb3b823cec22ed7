import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, Notice, Sheet } from '@/components/kit';
import { useSessionState } from '@/stores/hooks';
import { createStyles } from '@/theme';
import { TEST_LOGIN } from '../../stack';
import { BillingSection } from './BillingSection';
import { DiarySection } from './DiarySection';
import { ModelSection } from './ModelSection';
import { ProductSection } from './ProductSection';

/** A handle in the right screen gutter that opens the controls of the fakes. */
export function DevMenu(): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isSignedIn = useSessionState((state) => state.session !== null);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer menu"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
        testID="dev-menu-handle"
      >
        <Icon icon={Wrench} size={12} color="info" />
      </Pressable>
      {isOpen && (
        <Sheet title="Developer menu" onClose={() => setIsOpen(false)} testID="dev-menu">
          {isSignedIn ? (
            <>
              <DiarySection />
              <ModelSection />
              <ProductSection />
              <BillingSection />
            </>
          ) : (
            <Notice kind="info" title="Test login" message={`${TEST_LOGIN.email}\n${TEST_LOGIN.password}`} />
          )}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles(({ radius, tones }) => ({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 18,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: tones.info.surface,
  },
}));
