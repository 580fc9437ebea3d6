import type { Point } from '@crosspaws/domain/geo/point';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PreviewParams } from '../lib/walking/preview-target';

export type TabParams = {
  Map: PreviewParams | undefined;
  Events: undefined;
  Community: undefined;
  Chats: undefined;
  Profile: undefined;
};

/** An editor without its record's id creates a new record. */
export type RouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Outbox: undefined;

  DogProfile: { dogId: string };
  DogEditor: { dogId?: string };
  Gallery: { dogId: string };
  DogCare: { dogId: string };
  MedicationEditor: { dogId: string; medicationId?: string };
  CareCardEditor: { dogId: string };
  HealthRecords: { dogId: string };
  WeightHistory: { dogId: string };
  HealthRecordEditor: {
    dogId: string;
    recordId?: string;
    kind?: 'visit' | 'medication' | 'weight';
  };
  VaccinationCard: { dogId: string };
  VaccinationEditor: { dogId: string; vaccinationId?: string };

  /** Without `dogId`, all of the user's walks. */
  WalkHistory: { dogId?: string };
  /** `dogId` names the history that lists the walk. */
  RecordedWalk: { recordId: string; dogId?: string };

  SavedPlaces: undefined;
  SavedPlaceEditor: { placeId?: string; point?: Point };

  Friends: undefined;
  OwnerProfile: { ownerId: string };
  BlockedOwners: undefined;
  AbuseReport: { ownerId: string | null; collectionPath: string; documentId: string };
  Inbox: undefined;
  NotificationPreferences: undefined;
  Conversation: { conversationId: string };

  PlannedWalk: { walkId: string };
  PlannedWalkEditor: { walkId?: string; templateWalkId?: string };
  InviteFriends: { walkId: string };
  Event: { eventId: string };
  EventEditor: { eventId?: string };

  LostDogs: undefined;
  LostReport: { reportId: string };
  LostReportEditor: { reportId?: string; dogId?: string; lastSeenPoint?: Point };
  SightingEditor: { reportId: string; sightingId?: string };
  Poster: { reportId: string };
  MissingDogPicker: undefined;
  FoundDog: { foundDogId: string };
  FoundDogEditor: { foundDogId?: string };

  Circles: undefined;
  Circle: { circleId: string };
  CircleMembers: { circleId: string };
  CircleEditor: { circleId?: string };
  OwnPosts: undefined;
  Post: { postId: string };
  PostEditor: { postId?: string; circleId?: string };

  SitRequests: undefined;
  SitRequest: { requestId: string };
  SitRequestEditor: { circleId?: string; requestId?: string };
  SitOfferEditor: { requestId: string };

  Adoption: undefined;
  Listing: { listingId: string };
  ListingEditor: { listingId?: string };
  ListingApplications: { listingId: string };
  ApplicationEditor: { listingId: string };
  MyListings: undefined;
  MyApplications: undefined;

  ProfileEditor: undefined;
  HomeArea: undefined;
  Preferences: undefined;
  Privacy: undefined;
  Terms: undefined;
  PrivacyPolicy: undefined;
  Support: undefined;
  Credits: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
