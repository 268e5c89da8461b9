/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import { usePage } from '../pageContext';

type PageHeaderProps = { storeName: string; children?: ReactNode };

export function PageHeader({ storeName, children }: PageHeaderProps): ReactNode {
  const { assetPath } = usePage();
  return (
    <header className="space-y-3 border-b border-border bg-card p-4">
      <div className="flex items-center gap-2.5">
        <img src={`${assetPath}/logo.svg`} alt="" className="size-9 shrink-0 rounded-xl bg-primary p-2" />
        <p className="heading">{storeName}</p>
      </div>
      {children}
    </header>
  );
}
