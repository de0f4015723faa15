import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { CardList } from '../../src/components/CardList';
import { Text } from '../../src/components/Text';
import { renderWithProviders } from '../support/render';

const NAMES = ['Ada', 'Amy', 'Bea'];

function renderList(props: Partial<ComponentProps<typeof CardList<string>>>) {
  return renderWithProviders(
    <CardList
      items={NAMES}
      keyExtractor={(name) => name}
      renderItem={(name) => <Text>{name}</Text>}
      {...props}
    />,
  );
}

function createPagination(overrides: object) {
  return {
    hasNextPage: true,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    fetchNextPage: jest.fn(),
    ...overrides,
  };
}

test('adjacent items share one section title', async () => {
  await renderList({ getSectionTitle: (name) => `Letter ${name[0]}` });

  expect(await screen.findAllByText(/^Letter/)).toHaveLength(2);
});

test('a list that ends inside the viewport fetches its next page', async () => {
  const pagination = createPagination({});

  await renderList({ pagination });

  await waitFor(() => expect(pagination.fetchNextPage).toHaveBeenCalled());
});

test('a failed page is fetched again only on request', async () => {
  const pagination = createPagination({ isFetchNextPageError: true });
  await renderList({ pagination });
  const retryButton = await screen.findByRole('button', { name: /Try again$/ });

  fireEvent.press(retryButton);

  expect(pagination.fetchNextPage).toHaveBeenCalledTimes(1);
});
