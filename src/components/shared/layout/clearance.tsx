import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';

const NONE = { banners: 0, footer: 0 };
type Clearance = typeof NONE;

const ClearanceContext = createContext(NONE);
const SetClearance = createContext<Dispatch<SetStateAction<Clearance>>>(() => undefined);

export function ClearanceProvider({ children }: PropsWithChildren) {
  const [clearance, setClearance] = useState(NONE);
  return (
    <SetClearance value={setClearance}>
      <ClearanceContext value={clearance}>{children}</ClearanceContext>
    </SetClearance>
  );
}

/** What a sheet or toast must leave in sight: how far the banners reach down, and a tab's buttons up. */
export const useClearance = () => use(ClearanceContext);

export function useKeepClear(part: keyof Clearance, reach: number): void {
  const setClearance = use(SetClearance);
  useEffect(() => {
    if (reach === 0) return;
    setClearance((others) => ({ ...others, [part]: reach }));
    return () => setClearance((others) => ({ ...others, [part]: 0 }));
  }, [part, reach, setClearance]);
}
