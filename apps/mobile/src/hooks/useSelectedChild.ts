import type { Child } from '@makerspace/domain/family/schemas';
import type { List } from '@makerspace/domain/fields';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { chooseChild, useChosenChild } from '@/store/child.store';

import { useApiQuery } from './useApi';

/** How many attended sessions come with the home screen. Earlier ones are in the child's calendar. */
export const LATEST_ATTENDED = 5;

export interface SelectedChild {
  query: UseQueryResult<List<Child>>;
  /** The first child until another is chosen. */
  child: Child | undefined;
}

/** A link chooses with `?child=`. It is then dropped, so that the same link works a second time. */
export function useSelectedChild(): SelectedChild {
  const query = useApiQuery('GET /family', {
    query: { latest: LATEST_ATTENDED },
    reads: [
      'courses',
      'registers',
      'rosters',
      'sessions',
      'feedback',
      'hub',
      'invitations',
      'students',
    ],
  });
  const chosenId = useChosenChild();
  const { child: linkedId } = useLocalSearchParams<{ child?: string }>();
  const navigation = useNavigation<{ setParams: (params: object) => void }>();

  useEffect(() => {
    if (!linkedId) return;
    chooseChild(linkedId);
    navigation.setParams({ child: undefined });
  }, [linkedId, navigation]);

  const children = query.data?.items ?? [];
  return { query, child: children.find(({ id }) => id === (linkedId ?? chosenId)) ?? children[0] };
}
