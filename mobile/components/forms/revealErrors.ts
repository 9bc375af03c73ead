import { createContext, use, useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** The fields of a form that show an error. */
export const FaultyFields = createContext<Set<View> | null>(null);

/** A ref for a field, so that its form can scroll to it while it has an error. */
export function useFaultyField(isFaulty: boolean): RefObject<View | null> {
  const faulty = use(FaultyFields);
  const field = useRef<View>(null);
  useEffect(() => {
    const view = field.current;
    if (!isFaulty || !faulty || !view) return;
    faulty.add(view);
    return () => void faulty.delete(view);
  }, [faulty, isFaulty]);
  return field;
}

interface Revealer {
  faulty: Set<View>;
  scroll: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
}

/** Scrolls to the topmost faulty field on each new failure, since it may be off the screen. */
export function useRevealErrors(failure: object | undefined): Revealer {
  const [faulty] = useState(() => new Set<View>());
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useEffect(() => {
    if (!failure || !content.current) return;
    let y = Infinity;
    for (const field of faulty)
      field.measureLayout(content.current, (_, top) => {
        y = Math.min(y, top);
        scroll.current?.scrollTo({ y });
      });
  }, [failure, faulty]);
  return { faulty, scroll, content };
}
