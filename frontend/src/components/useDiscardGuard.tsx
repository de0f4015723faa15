import {
  NavigationContext,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { DiscardDialog } from './DiscardDialog';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactElement;
  /** Call this after a successful save, before navigating away. */
  disableGuard: () => void;
}

/** Asks before the screen is removed while `isDirty`. For a sheet, use its `isDirty` prop. */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function disableGuard() {
    isDisabledRef.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  // Without the screen's context, the dialog also shows while another screen covers this one.
  const discardDialog = (
    <NavigationContext value={undefined}>
      <DiscardDialog
        visible={blockedAction !== null}
        onDiscard={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    </NavigationContext>
  );
  return { discardDialog, disableGuard };
}
