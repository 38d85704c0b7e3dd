import { SECOND } from '@sdt/core';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

const SHOWN_FOR = 6 * SECOND;

const Announce = createContext<(text: string) => void>(() => {});

/** Says that something worked, on screen and to screen readers. */
export const useAnnounce = () => use(Announce);

export function Announcer({ children }: { children: ReactNode }) {
  const [news, setNews] = useState<{ text: string } | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setNews(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [news]);
  return (
    <Announce value={(text) => setNews({ text })}>
      {children}
      <div role="status" className="announcement">
        {news && <p>{news.text}</p>}
      </div>
    </Announce>
  );
}
