import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { getPremiumHref } from '@/components/premium/premiumReasons';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { formatDate } from '@/domain/calendar';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/base';
import { selectListById } from '@/store/selectors/lists';
import { selectCanAddList } from '@/store/selectors/premium';

import { ListEditor } from './ListEditor';

// Both screens keep the value that they opened with, because saving and deleting change it.

export function NewListScreen() {
  const [canAddList] = useState(useAppSelector(selectCanAddList));
  const today = useAppSelector(selectToday);
  if (!canAddList) return <Redirect href={getPremiumHref('lists')} />;
  return <ListEditor content={{ name: `Week of ${formatDate(today, 'MMM D')}`, words: [] }} />;
}

export function EditListScreen() {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  const [list] = useState(useAppSelector((state) => selectListById(state, listId)));
  return list ? <ListEditor content={list} listId={list.id} /> : <NotFoundScreen />;
}
