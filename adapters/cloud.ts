import { firebaseOptions } from '@/config/firebase';
import { connect, type Cloud } from '@/services/cloud/connect';
import { persistence } from '@/services/cloud/persistence';

export { missingSettings } from '@/config/firebase';

export const openCloud = async (): Promise<Cloud> => connect(firebaseOptions, persistence);
