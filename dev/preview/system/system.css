/* Layers: the app's modals are at 9999, the pickers at 10000. */
.system {
  position: fixed;
  z-index: 10001;
  inset: 0;
  pointer-events: none;
}

.system > :not(.status-bar) {
  pointer-events: auto;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: var(--inset-top);
  font-size: 16px;
}

.status-icons {
  display: flex;
  align-items: center;
  gap: 6px;
}

.camera-cutout {
  width: 110px;
  height: 32px;
  border-radius: 16px;
  background: #000;
}

[data-platform='android'] .status-bar {
  padding: 0 26px;
  font-size: 14px;
}

[data-platform='android'] .status-bar > :first-child {
  justify-self: start;
}

[data-platform='android'] .status-icons {
  justify-self: end;
}

[data-platform='android'] .camera-cutout {
  width: 18px;
  height: 18px;
}

.home-indicator {
  position: absolute;
  bottom: 0;
  left: 50%;
  width: 134px;
  height: min(21px, var(--inset-bottom));
  translate: -50%;
  overflow: hidden;
}

.home-indicator::before {
  content: '';
  display: block;
  height: 5px;
  border-radius: 3px;
  background: rgb(255 255 255 / 55%);
}

@media (max-height: 600px) {
  :root .status-bar {
    display: flex;
    justify-content: space-between;
    padding: 0 10px;
    font-size: 12px;
  }

  .camera-cutout {
    display: none;
  }
}

.app-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  aspect-ratio: 1;
  border-radius: 24%;
}

.app-icon.social {
  background: linear-gradient(140deg, #ff8a5c, #d8368f);
}

.app-icon.settings {
  background: linear-gradient(#8e939e, #4b505a);
}

.heads-up {
  position: absolute;
  inset: calc(var(--inset-top) + 4px) 8px auto;
  animation: slide-down 0.35s ease-out;
}

@keyframes slide-down {
  from {
    translate: 0 -160%;
  }
}

.notification {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 12px 14px;
  border-radius: 22px;
  background: rgb(52 54 68 / 94%);
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
  font-size: 14px;
  text-align: left;
}

.notification-text {
  display: grid;
  flex: 1;
}

.notification time {
  align-self: start;
  color: var(--text-secondary);
  font-size: 12px;
}

.prompt-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 50%);
}

.prompt {
  display: grid;
  gap: 6px;
  width: 284px;
  padding: 22px 16px 16px;
  border-radius: 30px;
  background: #2a2b31;
  text-align: center;
}

.prompt h2 {
  font-size: 17px;
}

.prompt p {
  color: var(--text-secondary);
  font-size: 14px;
}

.prompt-actions {
  display: flex;
  gap: 8px;
  margin-top: 12px;
}

.prompt-actions button {
  flex: 1;
  height: 46px;
  border-radius: 23px;
  background: var(--control);
  font-family: Figtree-Medium, sans-serif;
  font-size: 16px;
}

.prompt-actions button:last-child {
  background: #0a6fe0;
}
