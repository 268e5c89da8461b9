/** @jsxRuntime automatic */
import type { ReactNode } from 'react';

const CIRCLE = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18';

const ICON_PATHS = {
  check: 'm5 12.5 5 5 9-10',
  chevron: 'm9 5 7 7-7 7',
  expand: 'm6 9 6 6 6-6',
  cross: 'm6 6 12 12M18 6 6 18',
  truck: 'M5 17H2V5h12v12H9m5-8h4l4 4v4h-2M7 15a2 2 0 1 0 0 4 2 2 0 0 0 0-4m11 0a2 2 0 1 0 0 4 2 2 0 0 0 0-4',
  bag: 'M5 8h14l1 13H4zm4 3V6a3 3 0 0 1 6 0v5',
  tag: 'M3 3h8l10 10-8 8L3 11zm4.5 4.5v.1',
  notice: 'M20 4v15L9 15H4V8h5zM7 15l1 5h3l-1-4.5',
  clock: `${CIRCLE}m0 4.5V12l3 2`,
  alert: `${CIRCLE}m0 5v4.5m0 3.5v.1`,
  closed: `${CIRCLE}M8 12h8`,
  calendar: 'M4 6h16v14H4zm0 5h16M8 3v4m8-4v4',
  phone: 'M5 4h4l1.5 4.5L8.5 10a11 11 0 0 0 5.5 5.5l1.5-2L20 15v4l-1 1A15 15 0 0 1 4 5z',
  refresh: 'M19.5 14a7.7 7.7 0 1 1-1-6.5M19.5 3.5V8H15',
};

export type IconName = keyof typeof ICON_PATHS;

type IconProps = { name: IconName; size?: number };

export function Icon({ name, size = 20 }: IconProps): ReactNode {
  return (
    <svg aria-hidden viewBox="0 0 24 24" width={size} height={size} className="icon">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
