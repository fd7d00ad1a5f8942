import type { ReactNode } from "react";
import { ControlPanel } from "./panel/control-panel";
import { OutputPanel } from "./panel/output-panel";
import "./panel/panel.css";
import "./preview.css";

function StatusBar() {
  return (
    <div className="status-bar" aria-hidden>
      <span>9:41</span>
      <svg width="52" height="13" viewBox="0 0 52 13" fill="currentColor">
        <path d="M0 9h3v3H0zM5 7h3v5H5zM10 4h3v8h-3zM15 1h3v11h-3zM50 4.5h1.5v4H50z" />
        <rect x="26" y="1" width="23" height="11" rx="3.5" />
      </svg>
    </div>
  );
}

/** The phone around the app, between the two panels. A narrow window shows only the phone. */
export function PreviewFrame({ children }: { children: ReactNode }) {
  return (
    <>
      <div className="phone">
        <main className="phone-app">{children}</main>
        <StatusBar />
        <div className="home-indicator" />
      </div>
      <div className="panels">
        <ControlPanel />
        <OutputPanel />
      </div>
    </>
  );
}
