import { useLocalSearchParams } from 'expo-router';
import { useCloud } from '@/context/cloud';
import { linkFromParams, type LinkParams } from '@/services/auth/emailLinks';

/** The emailed link that opened this screen, if one did. */
export const useOpenedLink = () => linkFromParams(useCloud().auth, useLocalSearchParams<LinkParams>());
