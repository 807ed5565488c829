import { useGlobalSearchParams } from 'expo-router';
import { useCloud } from '@/context/cloud';
import { linkFromParams, type LinkParams } from '@/services/auth/linkAddresses';

/** The emailed link that opened the present route, if one did. */
export const useOpenedLink = () => linkFromParams(useCloud().auth, useGlobalSearchParams<LinkParams>());
