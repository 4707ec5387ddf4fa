import type { Metadata } from 'next';
import type { ReactNode } from 'react';
import { Console } from '@/layout/Console';
import { COMMON } from '@/lib/strings/common';
import './globals.css';

export const metadata: Metadata = {
  title: { default: COMMON.fullName, template: `%s · ${COMMON.fullName}` },
  robots: { index: false },
};

export default function RootLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <html lang="en">
      <body>
        <Console>{children}</Console>
      </body>
    </html>
  );
}
