import {fireEvent, render, screen} from '@testing-library/react-native';
import type {ComponentProps} from 'react';
import {PagedList} from './PagedList';
import {Text} from './Text';

type List = ComponentProps<typeof PagedList>['list'];

function renderList(overrides: Partial<List> = {}) {
  const list: List = {
    items: [{id: 'First ride'}],
    status: 'ready',
    hasMore: true,
    isLoadingMore: false,
    loadMore: jest.fn(),
    retry: jest.fn(),
    ...overrides,
  };
  render(
    <PagedList
      list={list}
      empty={<Text>No rides</Text>}
      renderItem={item => <Text>{item.id}</Text>}
    />,
  );
  return list;
}

describe('PagedList', () => {
  it('shows the empty element when ready without items', () => {
    renderList({items: [], hasMore: false});

    expect(screen.getByText('No rides')).toBeVisible();
  });

  it('does not show the empty element when offline without items', () => {
    renderList({items: [], status: 'offline'});

    expect(screen.queryByText('No rides')).not.toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', () => {
    const {loadMore} = renderList();

    fireEvent(screen.getByText('First ride'), 'endReached');

    expect(loadMore).toHaveBeenCalledTimes(1);
  });

  it('does not request a page while one is loading', () => {
    const {loadMore} = renderList({isLoadingMore: true});

    fireEvent(screen.getByText('First ride'), 'endReached');
    fireEvent.press(screen.getByRole('button', {name: 'Show more'}));

    expect(loadMore).not.toHaveBeenCalled();
  });
});
