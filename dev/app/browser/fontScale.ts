import { Dimensions } from 'react-native';

// A browser always reports a font scale of 1. The large-text checks set `--font-scale` and send a resize event.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = Number(getComputedStyle(document.documentElement).getPropertyValue('--font-scale')) || 1;
});
