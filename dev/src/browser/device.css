body {
  background: #101113;
}

.status-bar,
.home-indicator,
.system-banner {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 0 28px auto 34px;
  display: flex;
  align-items: center;
  gap: 6px;
  font:
    600 15px system-ui,
    sans-serif;
}

.status-bar span {
  flex: 1;
}

.home-indicator {
  inset: auto calc(50% - 64px) 8px;
  height: 5px;
  border-radius: 3px;
}

.system-banner {
  inset-inline: 8px;
}

.system-banner button {
  width: 100%;
  margin-top: 6px;
  padding: 10px 16px;
  border: 0;
  border-radius: 18px;
  background: #f1f2f4;
  box-shadow: 0 8px 28px rgb(0 0 0 / 35%);
  color: #1d2025;
  font:
    13px/1.35 system-ui,
    sans-serif;
  text-align: start;
  white-space: pre-line;
  animation: slide-down 0.2s ease-out;
}

.system-banner button:enabled {
  cursor: pointer;
  pointer-events: auto;
}

.system-banner strong {
  display: block;
}

@keyframes slide-down {
  from {
    transform: translateY(-100%);
  }
}

.account-chooser {
  width: 250px;
  padding: 24px;
  border: 0;
  border-radius: 22px;
  font:
    14px system-ui,
    sans-serif;
  text-align: center;
}

.account-chooser::backdrop {
  background: rgb(0 0 0 / 60%);
}

.account-chooser h2 {
  margin: 0;
  text-transform: capitalize;
}

.account-chooser button {
  width: 100%;
  height: 46px;
  margin-top: 8px;
  border: 0;
  border-radius: 14px;
  font: inherit;
  cursor: pointer;
}

.account-chooser button:first-of-type {
  background: #1d2025;
  color: #fff;
}
