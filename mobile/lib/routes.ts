import type { Endpoint, Role } from '@pondok/core';
import {
  StackActions,
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { createContext, useLayoutEffect, useMemo, type ComponentType } from 'react';
import type { TextKey } from './i18n';
import type { Tone } from './theme';

/** Each screen's parameters, all text since they live in the URL. Features add theirs by augmentation. */
export interface Routes {
  Tabs: { screen: TabName } | undefined;
}

export type RouteName = keyof Routes;
export type TabName = 'Home' | 'Quran' | 'Money' | 'Leave' | 'More';
export type Icon = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

/** A screen's name with its parameters. */
export type Destination = {
  [Name in RouteName]: undefined extends Routes[Name]
    ? [Name, Routes[Name]?]
    : [Name, Routes[Name]];
}[RouteName];

export interface Tile {
  label: TextKey;
  icon: Icon;
  tone: Tone;
  roles: readonly Role[];
}

export interface MenuTile extends Tile {
  group: 'learning' | 'money' | 'school' | 'account';
  to: Destination;
}

/** A tile on the staff's page for one student. */
export interface StudentTile extends Tile {
  to: (studentId: string) => Destination;
}

export interface ScreenEntry {
  /** As in the URL: `bills/:id`. Other parameters go in the query. */
  path: string;
  title: TextKey;
  component: ComponentType;
  /** A role that may not call this route does not get the screen. */
  needs?: Endpoint;
}

export const MenuContext = createContext<{ menu: MenuTile[]; studentMenu: StudentTile[] }>({
  menu: [],
  studentMenu: [],
});

export interface Go {
  to(...destination: Destination): void;
  /** Opens a screen in place of this one. */
  instead(...destination: Destination): void;
  /** Goes back to a screen if it is beneath this one, or else opens it in this one's place. */
  backTo(...destination: Destination): void;
  back(): void;
}

export function useGo(): Go {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return useMemo(() => {
    const backTo: Go['backTo'] = (...[name, params]) =>
      navigation.dispatch(StackActions.popTo(name, params));
    return {
      to: (...[name, params]) =>
        navigation.dispatch(
          (name === 'Tabs' ? StackActions.popTo : StackActions.push)(name, params),
        ),
      instead: (...[name, params]) => navigation.dispatch(StackActions.replace(name, params)),
      backTo,
      back: () => (navigation.canGoBack() ? navigation.goBack() : backTo('Tabs')),
    };
  }, [navigation]);
}

export function useParams<Name extends RouteName>(): NonNullable<Routes[Name]> {
  return (useRoute().params ?? {}) as NonNullable<Routes[Name]>;
}

/** Replaces the title that the screen was declared with. */
export function useTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
