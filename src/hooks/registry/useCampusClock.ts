import { campusTime, type CampusTime } from '@aulario/contract';
import { useEffect, useMemo, useState } from 'react';
import { useInstitution } from './useInstitution';

const TICK_MS = 30_000;

/** The date and time at the institution, wherever the phone is. */
export function useCampusClock(): CampusTime {
  const timeZone = useInstitution().data?.timeZone;
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return useMemo(() => campusTime(now, timeZone), [now, timeZone]);
}
