.panels {
  display: none;
}

.panel {
  box-sizing: border-box;
  padding: 0 24px 24px;
  color: #1a1a1e;
  font: 14px/1.4 var(--font-family);
  accent-color: #14532d;
}

/* Both panels share one column to the right of the phone. */
@media (min-width: 760px) {
  .panels {
    position: fixed;
    inset: 0 0 0 calc(var(--phone-left) + var(--phone-width) + 12px);
    display: grid;
    grid-template-rows: 3fr 2fr;
  }

  .panel {
    overflow-y: auto;
    scrollbar-width: thin;
  }

  .output-panel {
    box-shadow: 0 -1px #b9bdb8;
  }
}

/* One panel on each side of the phone. */
@media (min-width: 1160px) {
  .panels {
    inset: 0;
    grid-template: 100% / repeat(2, minmax(0, 480px));
    justify-content: center;
    column-gap: calc(var(--phone-width) + 40px);
    pointer-events: none;
  }

  .panel {
    pointer-events: auto;
  }
}

.panel header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-top: 20px;
}

.panel h1 {
  margin: 0;
  font-size: 20px;
}

.panel h2 {
  margin: 20px 4px 8px;
  color: #3f3f46;
  font-size: 13px;
}

.panel button,
.panel select {
  min-height: 30px;
  border: 1px solid #83878a;
  background: #fff;
  color: inherit;
  font: inherit;
}

.panel button {
  padding: 0 12px;
  border-radius: 15px;
  font-size: 13px;
  cursor: pointer;
}

.panel button:hover {
  background: #e6f2ea;
}

.panel select {
  width: 62%;
  padding: 0 6px;
  border-radius: 8px;
}

.panel-card {
  overflow: hidden;
  border: 1px solid #d9dcd8;
  border-radius: 12px;
  background: #fff;
}

.panel-card > * + * {
  border-top: 1px solid #eceeeb;
}

.field {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 40px;
  padding: 0 12px;
}

.field > :first-child {
  flex: 1;
}

.field input[type="range"] {
  width: calc(62% - 84px);
  margin: 0;
}

.field input[type="checkbox"] {
  width: 18px;
  height: 18px;
}

.field-value,
.reading {
  color: #3f3f46;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.field-value {
  width: 76px;
}

.scenario-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.scenario-instructions {
  min-height: 2.8em;
  margin: 10px 4px 0;
  color: #3f3f46;
}

/* Pan runs from left to right, and pitch from bottom to top. */
.cue-meter {
  position: relative;
  height: 88px;
  background: linear-gradient(#c4d6ca 0 0) center / 1px 100% no-repeat #f3f8f5;
}

.cue-meter::before,
.cue-meter::after {
  position: absolute;
  bottom: 6px;
  color: #3f3f46;
  font-size: 12px;
}

.cue-meter::before {
  left: 12px;
  content: "Left ear";
}

.cue-meter::after {
  right: 12px;
  content: "Right ear";
}

.cue-dot {
  position: absolute;
  width: 16px;
  height: 16px;
  margin: -8px;
  border-radius: 50%;
  background: #14532d;
  animation: fade-tick 150ms steps(1) forwards;
}

.haptic-row {
  animation: flash-haptic 150ms steps(1);
}

@keyframes fade-tick {
  to {
    opacity: 0.3;
  }
}

@keyframes flash-haptic {
  from {
    background: #e6f2ea;
  }
}

.transcript {
  height: 34vh;
  overflow-y: auto;
  margin: 0;
  padding: 0;
  list-style: none;
}

.transcript li {
  display: grid;
  padding: 8px 12px;
}

.transcript small {
  color: #52525b;
}
