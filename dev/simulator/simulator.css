.simulator-tab {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 10001;
  transform: translateX(-50%);
  padding: 0 10px 1px;
  border: 0;
  border-radius: 0 0 8px 8px;
  background: #26282f;
  color: #fff;
  font:
    10px/13px system-ui,
    sans-serif;
  cursor: pointer;
}

.simulator-notice {
  position: fixed;
  top: 20px;
  left: 50%;
  z-index: 10001;
  transform: translateX(-50%);
  width: max-content;
  max-width: 80vw;
  padding: 8px 14px;
  overflow: hidden;
  border-radius: 16px;
  background: #26282f;
  color: #fff;
  font:
    12px/16px system-ui,
    sans-serif;
  text-overflow: ellipsis;
  white-space: nowrap;
  pointer-events: none;
  animation: simulator-notice-exit 200ms 2.5s forwards;
}

.simulator-notice::after {
  content: attr(data-text);
}

@keyframes simulator-notice-exit {
  to {
    opacity: 0;
  }
}

.simulator {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 10000;
  box-sizing: border-box;
  width: min(360px, 100vw);
  padding: 20px 16px;
  overflow-y: auto;
  background: #1b1d23;
  color: #e6e7ee;
  font:
    13px/1.4 system-ui,
    sans-serif;
  color-scheme: dark;
}

.simulator h2 {
  margin: 18px 0 8px;
  color: #a9b4ff;
  font-size: 13px;
}

.simulator .controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.simulator .controls > :is(button, select, input, textarea),
.simulator label > select {
  max-width: 100%;
  padding: 7px 10px;
  border: 0;
  border-radius: 8px;
  background: #343742;
  color: inherit;
  font: inherit;
}

.simulator ol {
  margin: 0;
  padding-left: 24px;
  overflow-wrap: anywhere;
}
