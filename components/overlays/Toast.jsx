import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import {
  ANIMATION_DURATION_MS,
  SCREEN_MARGIN,
  SHADOWS,
  TAB_BAR_HEIGHT,
} from '../../constants/theme';
import { useToastState } from '../../context/ToastContext';
import { useTabBarOffset } from '../../hooks/useBottomClearance';
import { useStoreStatus } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { Text } from '../Text';
import { TextLink } from '../TextLink';

const ENTERING = FadeInDown.duration(ANIMATION_DURATION_MS);
const GAP_ABOVE_TAB_BAR = 10;

/** Shows the current toast while the surrounding stack screen is the focused one. */
export function Toast() {
  const { toast, hideToast } = useToastState();
  const isFocused = useIsFocused();
  const bottom = useTabBarOffset() + TAB_BAR_HEIGHT + GAP_ABOVE_TAB_BAR;
  const hasSaveFailed = useStoreStatus((status) => status.hasSaveFailed);
  // A confirmation such as "Bill saved" would contradict the save-failure banner.
  if (!toast || !isFocused || (hasSaveFailed && !toast.onUndo)) return null;

  function handleUndo() {
    hideToast();
    toast.onUndo();
  }

  return (
    <Animated.View
      entering={ENTERING}
      style={{
        position: 'absolute',
        left: SCREEN_MARGIN,
        right: SCREEN_MARGIN,
        bottom,
        pointerEvents: toast.onUndo ? 'auto' : 'none',
      }}
    >
      <View
        role="status"
        className="min-h-12 flex-row items-center gap-3 rounded-button bg-toast px-4"
        style={{ boxShadow: SHADOWS.floating }}
      >
        <Text tone="white" className="flex-1 py-3">
          {toast.message}
        </Text>
        {toast.onUndo && (
          <TextLink label={t('common.undo')} tone="toastAction" onPress={handleUndo} />
        )}
      </View>
    </Animated.View>
  );
}
