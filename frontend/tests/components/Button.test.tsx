import { useMutation } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Button } from '../../src/components/Button';
import { device } from '../support/adapters';
import { renderWithProviders } from '../support/render';

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" busy onPress={onPress} />);

  fireEvent.press(screen.getByText('Save'));

  expect(onPress).not.toHaveBeenCalled();
});

test('requiresConnection disables the button offline and gives the reason', async () => {
  await renderWithProviders(<Button label="Save" requiresConnection onPress={jest.fn()} />);

  act(() => device.setConnected(false));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('You need a connection for this.')).toBeVisible();
});

test('a press on a disabled button calls onDisabledPress instead of onPress', async () => {
  const handlers = { onPress: jest.fn(), onDisabledPress: jest.fn() };
  await renderWithProviders(<Button label="Submit" disabled {...handlers} />);

  fireEvent.press(screen.getByText('Submit'));

  expect(handlers.onDisabledPress).toHaveBeenCalledTimes(1);
  expect(handlers.onPress).not.toHaveBeenCalled();
});

describe('a button that sends a form', () => {
  function SaveButton({ save }: { save: () => Promise<void> }) {
    const { handleSubmit } = useForm();
    const { isPending, mutate } = useMutation({ mutationFn: save });
    return <Button label="Save" busy={isPending} onPress={handleSubmit(() => mutate())} />;
  }

  const pressSave = () => act(async () => fireEvent.press(screen.getByText('Save')));

  test('ignores a second press before it has rendered as busy', async () => {
    const save = jest.fn(() => new Promise<void>(() => {}));
    await renderWithProviders(<SaveButton save={save} />);

    await pressSave();
    await pressSave();

    expect(save).toHaveBeenCalledTimes(1);
  });

  test('accepts another press after a failure', async () => {
    const save = jest.fn().mockRejectedValue(new Error('refused'));
    await renderWithProviders(<SaveButton save={save} />);
    await pressSave();
    await act(() => jest.advanceTimersByTimeAsync(100));

    await pressSave();

    expect(save).toHaveBeenCalledTimes(2);
  });
});
