.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  padding-inline: 16px;
  background: radial-gradient(circle at 30% 40%, #24232d, #101113 65%);
  color: #f1f2f4;
  color-scheme: dark;
  font:
    14px/1.35 Geologica_400Regular,
    system-ui,
    sans-serif;
}

.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 9px solid #050506;
  border-radius: 54px;
  box-shadow:
    0 0 0 1.5px #3d3f44,
    0 30px 80px rgb(0 0 0 / 55%);
}

.workbench aside {
  display: grid;
  gap: 10px;
  box-sizing: border-box;
  width: 480px;
  height: min(910px, 100vh);
  align-content: start;
  padding-block: 24px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.workbench :is(h1, h2, p) {
  margin: 0;
}

.workbench h1 {
  font:
    24px Geologica_600SemiBold,
    sans-serif;
}

.workbench h2 {
  margin-bottom: 4px;
  color: #bdb4e4;
  font:
    13px Geologica_600SemiBold,
    sans-serif;
}

.workbench p {
  color: #acafb5;
  font-size: 12.5px;
}

.workbench section {
  padding: 14px 16px 10px;
  border: 1px solid #242629;
  border-radius: 20px;
  background: #18191b;
}

.workbench section > p {
  padding-block: 4px;
}

.workbench .entry {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  padding-block: 7px;
}

.workbench .entry + .entry {
  border-top: 1px solid #242629;
}

.workbench .entry > :first-child {
  flex: 1 1 100px;
  overflow-wrap: anywhere;
}

.workbench .actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  width: 100%;
}

.workbench button {
  height: 30px;
  padding-inline: 11px;
  border: 0;
  border-radius: 10px;
  background: #242629;
  color: inherit;
  font: inherit;
  font-size: 12.5px;
  cursor: pointer;
}

.workbench button:hover {
  background: #323437;
}

.workbench button[aria-pressed='true'] {
  background: #bdb4e4;
  color: #11161c;
}

.workbench button.copied {
  background: #20312b;
  color: #a6c6b3;
}

.workbench [role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, currentColor 8.5px, transparent 9.5px) left / 24px no-repeat
    #323437;
  color: #acafb5;
  cursor: pointer;
  transition: background 0.15s;
}

.workbench [role='switch']:checked {
  background-color: #bdb4e4;
  background-position: right;
  color: #11161c;
}

.workbench [role='alert'] {
  color: #db7984;
}
