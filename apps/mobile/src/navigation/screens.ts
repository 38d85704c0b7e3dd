import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { CitySearchScreen } from '../features/home/CitySearchScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { MyTablesScreen } from '../features/my-tables/MyTablesScreen';
import { BlockedScreen } from '../features/people/BlockedScreen';
import { PersonScreen } from '../features/people/PersonScreen';
import { ReportScreen } from '../features/people/ReportScreen';
import { AboutScreen } from '../features/profile/AboutScreen';
import { EditProfileScreen } from '../features/profile/EditProfileScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import type { MemberParams, ScreenProps, TabParams } from './routes';

/** In the order of the tab bar. */
export const tabs: {
  [Name in keyof TabParams]?: ComponentType<BottomTabScreenProps<TabParams, Name>>;
} = {
  Home: HomeScreen,
  MyTables: MyTablesScreen,
  Profile: ProfileScreen,
};

export const screens: { [Name in keyof MemberParams]?: ComponentType<ScreenProps<Name>> } = {
  About: AboutScreen,
  Blocked: BlockedScreen,
  CitySearch: CitySearchScreen,
  EditProfile: EditProfileScreen,
  Person: PersonScreen,
  Report: ReportScreen,
};
