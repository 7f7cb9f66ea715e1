import { render, screen, waitFor } from '@testing-library/react-native';

import { pressText } from '../../test/renderApp';
import { CardRows } from './CardRows';
import { ListRow } from './ListRow';

const renderRows = (itemCount, onOpenItem) =>
  render(
    <CardRows
      title="Chains"
      items={Array.from({ length: itemCount }, (_, key) => ({ key }))}
      maxRowCount={2}
      renderItem={({ key }, _index, onPress) => <ListRow title={`Row ${key}`} onPress={onPress} />}
      onOpenItem={onOpenItem}
    />
  );

test('rows within the limit have no See all', () => {
  renderRows(2);

  expect(screen.queryByText('See all')).toBeNull();
});

test('the card shows only the first rows', () => {
  renderRows(500);

  expect(screen.getAllByText(/^Row/)).toHaveLength(2);
});

test('the sheet renders only a window of a long list', async () => {
  renderRows(500);

  await pressText('See all');

  expect(screen.getByText('Row 5')).toBeOnTheScreen();
  expect(screen.queryByText('Row 499')).toBeNull();
});

test('a row of the sheet opens its item', async () => {
  const onOpenItem = jest.fn();
  renderRows(4, onOpenItem);
  await pressText('See all');

  await pressText('Row 3');

  await waitFor(() => expect(onOpenItem).toHaveBeenCalledWith({ key: 3 }));
});
