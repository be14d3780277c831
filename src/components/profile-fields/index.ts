export { AvailabilityField } from './AvailabilityField';
export { ClubsField } from './ClubsField';
export { DistanceField } from './DistanceField';
export { GenderField } from './GenderField';
export { LevelField } from './LevelField';
export { NameField } from './NameField';
export { PlayFields } from './PlayFields';
export { useProfileField } from './useProfileField';
