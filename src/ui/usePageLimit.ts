import { useNavigation } from 'expo-router';
import { useState } from 'react';

/**
 * Returns the number of rows that a list loads, and a function for its `onEndReached`. Doubling
 * the limit keeps the rows read during a scroll linear in the rows shown.
 */
export function usePageLimit(firstPageSize: number) {
  const navigation = useNavigation();
  const [limit, setLimit] = useState(firstPageSize);

  function loadNextPage(loadedRowCount: number) {
    // A navigator may collapse a covered screen, whose list then reports its end after every page.
    if (loadedRowCount >= limit && navigation.isFocused()) setLimit(2 * limit);
  }

  return { limit, loadNextPage };
}
