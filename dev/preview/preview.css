/* A narrow window is the phone itself. */
:root {
  --font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif;
  --phone-left: 0px;
  --phone-top: 0px;
  --phone-width: 100vw;
  --phone-height: 100dvh;
  --phone-radius: 0px;
  --status-bar-height: 47px;
  --home-bar-height: 34px;
  /* The app clears the bars itself where the browser reports them as safe-area insets. */
  --app-padding: max(0px, var(--status-bar-height) - env(safe-area-inset-top)) 0
    max(0px, var(--home-bar-height) - env(safe-area-inset-bottom));
}

/* The smallest phones have a plain status bar and a home button. */
@media (max-width: 340px) {
  :root {
    --status-bar-height: 20px;
    --home-bar-height: 0px;
  }

  .home-indicator {
    display: none;
  }
}

@media (min-width: 760px) {
  :root {
    --phone-left: 36px;
    --phone-top: calc((100dvh - var(--phone-height)) / 2);
    --phone-width: 390px;
    --phone-height: min(844px, 100dvh - 48px);
    --phone-radius: 44px;
  }

  body {
    background: #eceeeb;
  }

  .phone {
    box-shadow:
      0 0 0 10px #17191a,
      0 0 0 12px #54595b,
      0 20px 48px 8px #0003;
  }
}

@media (min-width: 1160px) {
  :root {
    --phone-left: calc((100vw - var(--phone-width)) / 2);
  }
}

/* react-native-web renders a Modal in a child of <body>. `contain` confines it to the phone. */
.phone,
body > div:not(#root):has([aria-modal]) {
  position: fixed;
  top: var(--phone-top);
  left: var(--phone-left);
  width: var(--phone-width);
  height: var(--phone-height);
  border-radius: var(--phone-radius);
  contain: paint;
}

/* Unistyles publishes the current theme as these variables. */
.phone {
  background: var(--colors-page);
  color: var(--colors-text);
}

.phone-app {
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  height: 100%;
  padding: var(--app-padding);
  isolation: isolate;
}

/* A phone's scroll indicators take no width. */
.phone *,
[aria-modal] * {
  scrollbar-width: none;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--status-bar-height);
  padding: 0 calc(var(--status-bar-height) * 0.65);
  font: 600 min(16px, var(--status-bar-height) * 0.6) var(--font-family);
  pointer-events: none;
}

.home-indicator {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
  pointer-events: none;
}

.shelf-picture {
  position: absolute;
  width: 100%;
  height: 100%;
  background: #000;
  object-fit: cover;
}
