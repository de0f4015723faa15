import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { BackHandler, Platform } from 'react-native';
import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { Text } from '../../src/components/Text';
import { useDiscardGuard } from '../../src/components/useDiscardGuard';
import { navigationRef } from '../../src/shared/navigation';
import { renderWithProviders } from '../support/render';

const Stack = createNativeStackNavigator();

function pushScreen(name: string) {
  act(() => navigationRef.dispatch({ type: 'PUSH', payload: { name } }));
}

async function renderPushedScreen(component: ComponentType) {
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="List">{() => <Text>List screen</Text>}</Stack.Screen>
      <Stack.Screen name="Editor" component={component} />
    </Stack.Navigator>,
  );
  pushScreen('Editor');
}

function DirtyEditor() {
  const navigation = useNavigation();
  const { discardDialog, disableGuard } = useDiscardGuard(true);

  function saveChanges() {
    disableGuard();
    navigation.goBack();
  }

  return (
    <>
      <Button label="Leave" onPress={navigation.goBack} />
      <Button label="Save" onPress={saveChanges} />
      {discardDialog}
    </>
  );
}

function createSheetScreen(onClose: () => void) {
  return function SheetScreen() {
    return (
      <BottomSheet visible title="Details" onClose={onClose}>
        <Text>Sheet content</Text>
      </BottomSheet>
    );
  };
}

afterEach(() => jest.restoreAllMocks());

test('confirming the discard completes the blocked navigation', async () => {
  await renderPushedScreen(DirtyEditor);

  fireEvent.press(screen.getByText('Leave'));
  fireEvent.press(screen.getByText('Discard'));

  expect(navigationRef.getCurrentRoute()?.name).toBe('List');
});

test('disableGuard lets a saved screen close without a question', async () => {
  await renderPushedScreen(DirtyEditor);

  fireEvent.press(screen.getByText('Save'));

  expect(navigationRef.getCurrentRoute()?.name).toBe('List');
});

test('a sheet is hidden while another screen covers its own', async () => {
  await renderPushedScreen(createSheetScreen(jest.fn()));
  expect(screen.getByText('Sheet content')).toBeOnTheScreen();

  pushScreen('List');

  expect(screen.queryByText('Sheet content')).toBeNull();
});

if (Platform.OS === 'android') {
  test('the back button closes the sheet instead of the screen', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderPushedScreen(createSheetScreen(onClose));

    // Android calls the latest listener first, and stops when one returns true.
    const isHandled = addEventListener.mock.lastCall?.[1]({
      type: 'hardwareBackPress',
      timeStamp: 0,
    });

    expect(isHandled).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
}
