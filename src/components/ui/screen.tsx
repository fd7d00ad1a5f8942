import { useRef, type ReactNode, type Ref } from "react";
import type { ScrollView, Text, View } from "react-native";
import { AppText } from "./app-text";
import { FocusScope } from "./focus-scope";
import { ScrollPage } from "./page-layout";
import { navigateBack, TopBar } from "./top-bar";

interface ScreenProps {
  title: string;
  /** Language of the title, when it is not the app's. */
  titleLanguage?: string;
  topBarAction?: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  scrollContentRef?: Ref<View>;
  children: ReactNode;
}

/** A scrolling route with Back and a title, which receives focus after navigation. */
export function Screen({
  title,
  titleLanguage,
  topBarAction,
  children,
  ...pageProps
}: ScreenProps) {
  const titleRef = useRef<Text>(null);
  return (
    <FocusScope initialFocusRef={titleRef}>
      <ScrollPage
        topBar={<TopBar action={topBarAction} />}
        onAccessibilityEscape={navigateBack}
        {...pageProps}
      >
        <AppText ref={titleRef} role="heading" variant="title" language={titleLanguage}>
          {title}
        </AppText>
        {children}
      </ScrollPage>
    </FocusScope>
  );
}
