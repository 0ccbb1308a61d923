import type { ReactNode } from 'react';

import { Footer } from './footer';
import { Screen } from './screen';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ScrollContent } from './scroll-content';

interface FormScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** A header, a scrolling body and a pinned footer, all usable with the keyboard open. */
export function FormScreen({ children, footer, ...headerProps }: FormScreenProps) {
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <ScrollContent>{children}</ScrollContent>
      {!!footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}
