import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { EpochMs } from '@/domain/documents';

export type SignInParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
};

export type RootParamList = {
  /** The section picker, or onboarding for a user with no membership. */
  Home: undefined;
  AddSection: undefined;
  CreateSection: undefined;
  JoinSection: { code: string } | undefined;
  Section: { sectionId: string };
  Settings: undefined;
  ReminderSettings: { sectionId: string };
  NotSent: undefined;
  DeleteAccount: undefined;
};

export type SectionParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  OwnMap: undefined;
  ProgressMap: { youthId: string };
  RecordSheet: { youthId: string; requirementId: string };
  CatchUp: { youthId: string; rankId: string };
  GroupRecord: { requirementId: string };
  Grid: { rankId: string } | undefined;
  ReadyToPromote: undefined;
  FollowUp: undefined;
  Reports: undefined;
  /** Without `youthId`, the form adds a youth. */
  YouthForm: { youthId: string } | undefined;
  ArchivedYouth: undefined;
  RosterImport: undefined;
  CatalogEditor: undefined;
  StarterCatalog: undefined;
  PasteCatalog: undefined;
  Members: undefined;
  InviteCode: { code: string; expiresAt: EpochMs; youthId: string | null };
};

export type TabParamList = {
  YouthList: undefined;
  Plan: undefined;
  Activity: undefined;
  SectionHome: undefined;
};

export type SignInScreenProps<Name extends keyof SignInParamList> = StackScreenProps<
  SignInParamList,
  Name
>;

export type RootScreenProps<Name extends keyof RootParamList> = StackScreenProps<
  RootParamList,
  Name
>;

export type SectionScreenProps<Name extends keyof SectionParamList> = CompositeScreenProps<
  StackScreenProps<SectionParamList, Name>,
  RootScreenProps<'Section'>
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  SectionScreenProps<'Tabs'>
>;
