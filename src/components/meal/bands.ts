import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Band } from '@gallwise/core';
import type { Tone } from '@/theme';

type BandKey = Band | 'unscored';

export const BAND_APPEARANCES: Record<BandKey, { tone: Tone; icon: LucideIcon; labelKey: `common.bands.${BandKey}` }> =
  {
    safe: { tone: 'success', icon: CircleCheck, labelKey: 'common.bands.safe' },
    caution: { tone: 'warning', icon: TriangleAlert, labelKey: 'common.bands.caution' },
    risky: { tone: 'danger', icon: OctagonAlert, labelKey: 'common.bands.risky' },
    unscored: { tone: 'neutral', icon: CircleQuestionMark, labelKey: 'common.bands.unscored' },
  };
