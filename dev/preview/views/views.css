/* Above the app's modals, which are at 9999. */
.picker {
  position: fixed;
  z-index: 10000;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.picker-backdrop {
  flex: 1 0 calc(var(--inset-top) + 40px);
  margin-bottom: -28px;
  background: rgb(0 0 0 / 50%);
}

.picker-sheet {
  padding: 8px 20px calc(var(--inset-bottom) + 12px);
  overflow-y: auto;
  border-radius: 28px 28px 0 0;
  background: #1e1f25;
  animation: slide-up 0.25s ease-out;
}

@keyframes slide-up {
  from {
    translate: 0 100%;
  }
}

.wheels {
  position: relative;
  display: flex;
  justify-content: center;
}

.wheels::before {
  content: '';
  position: absolute;
  inset: 90px 0;
  border-radius: 12px;
  background: var(--control);
}

.wheel {
  height: 216px;
  padding: 90px 0;
  overflow-y: scroll;
  outline: none;
  mask-image: linear-gradient(transparent, #000 45% 55%, transparent);
  scroll-snap-type: y mandatory;
}

.wheel button {
  display: block;
  width: 100%;
  height: 36px;
  padding: 0 20px;
  color: var(--text-secondary);
  font-size: 22px;
  font-variant-numeric: tabular-nums;
  scroll-snap-align: center;
}

.wheel button[aria-selected='true'] {
  color: var(--text);
}

.app-entry .app-icon {
  width: 30px;
  background: linear-gradient(140deg, currentColor 30%, #3b2f73 160%);
}

.app-entry input {
  width: 20px;
  height: 20px;
  margin-left: auto;
}

.camera-feed {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: radial-gradient(circle at 50% 40%, #4a3a3c, #17121a 85%);
}

.camera-feed svg {
  width: 100%;
  height: 100%;
  overflow: visible;
}

.camera-feed :is(.sleeper, .pillow, .features) {
  transform-origin: 150px 200px;
  transition: all 0.5s ease-in-out;
}

.camera-feed:not([data-posture^='lying']) .pillow {
  opacity: 0;
}

.camera-feed[data-posture='lyingOnSide'] .sleeper {
  rotate: -10deg;
}

.camera-feed[data-posture='faceMisaligned'] .features {
  translate: 22px;
  scale: 0.75 1;
}

.camera-feed[data-posture='noFace'] .sleeper {
  translate: 420px;
}
