import { openCloud } from '@adapters/cloud';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import type { Cloud } from '@/services/cloud/connect';
import { useRequired } from './required';

export const CloudContext = createContext<Cloud | null>(null);

export const useCloud = () => useRequired(CloudContext);

// Firebase can be set up only once, and Android mounts the app anew when its activity is recreated.
let opening: Promise<Cloud> | undefined;

export function CloudProvider({ children }: PropsWithChildren) {
  const [cloud, setCloud] = useState<Cloud | null>(null);
  useEffect(() => {
    opening ??= openCloud();
    void opening.then(setCloud);
  }, []);
  return cloud && <CloudContext value={cloud}>{children}</CloudContext>;
}
