import 'expo-router/entry';
import { checkSavedSearches } from '@/features/favourites';
import { defineBackgroundCheck } from '@/services/background-check';

// Android runs the check with no screen, and so loads none of the routes.
defineBackgroundCheck(checkSavedSearches);
