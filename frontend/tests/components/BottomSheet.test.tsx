import { useRoute } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BottomSheet } from '../../src/components/BottomSheet';
import { Text } from '../../src/components/Text';
import { TextField } from '../../src/components/TextField';
import { renderWithProviders } from '../support/render';

function NoteScreen({ busy }: { busy?: boolean }) {
  const [isOpen, setIsOpen] = useState(true);
  const [note, setNote] = useState('');
  return (
    <>
      <Text>Screen content</Text>
      <BottomSheet
        visible={isOpen}
        title="Add a note"
        isDirty={note !== ''}
        busy={busy}
        onClose={() => setIsOpen(false)}
      >
        <TextField label="Note" value={note} onChangeText={setNote} />
      </BottomSheet>
    </>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('the screen is hidden from screen readers until the sheet closes', async () => {
  await renderWithProviders(<NoteScreen />);
  expect(screen.queryByText('Screen content')).toBeNull();

  pressButton('Close');

  expect(screen.getByText('Screen content')).toBeVisible();
});

test('typed text survives a close that is not confirmed', async () => {
  await renderWithProviders(<NoteScreen />);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Day 3');

  pressButton('Close');
  pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Day 3');
});

test('confirming the discard closes the sheet', async () => {
  await renderWithProviders(<NoteScreen />);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Day 3');

  pressButton('Close');
  pressButton('Discard');

  expect(screen.getByText('Screen content')).toBeVisible();
});

test('a busy sheet stays open', async () => {
  await renderWithProviders(<NoteScreen busy />);

  pressButton('Close');

  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
});

test('the content can read the route of its screen', async () => {
  function RouteName() {
    return <Text>{useRoute().name}</Text>;
  }

  await renderWithProviders(
    <BottomSheet visible title="Route" onClose={jest.fn()}>
      <RouteName />
    </BottomSheet>,
  );

  expect(screen.getByText('ScreenUnderTest')).toBeOnTheScreen();
});
