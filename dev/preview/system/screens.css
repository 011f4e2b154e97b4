.system-screen {
  position: absolute;
  inset: 0;
  padding: calc(var(--inset-top) + 8px) 16px calc(var(--inset-bottom) + 12px);
  overflow-y: auto;
  background: #0d0e12;
}

.system-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.system-header h1 {
  font-size: 24px;
}

.system-header button {
  min-height: 44px;
  color: #5aa9ff;
  font-family: Figtree-Medium, sans-serif;
  font-size: 17px;
}

.group-title {
  margin: 18px 16px 8px;
  color: var(--text-secondary);
  font-size: 13px;
}

.group {
  padding: 0 16px;
  border-radius: 18px;
  background: var(--control);
}

.group label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 50px;
  font-size: 16px;
  cursor: pointer;
}

.group label + label {
  border-top: 1px solid var(--border);
}

.home-screen {
  display: flex;
  flex-direction: column;
  gap: 8px;
  background:
    radial-gradient(90% 50% at 100% 100%, #b8567a, transparent),
    radial-gradient(90% 60% at 0% 70%, #3a4fb0, transparent), #171433;
}

.home-screen > header {
  margin: 4vh 0 2vh;
  font-size: 19px;
  text-align: center;
}

.home-screen > header time {
  font:
    19vw/1.1 Figtree-Light,
    sans-serif;
  letter-spacing: -0.03em;
}

.dock {
  display: flex;
  justify-content: space-evenly;
  margin-top: auto;
  padding: 16px 0 12px;
  border-radius: 32px;
  background: rgb(255 255 255 / 14%);
}

.dock button {
  display: grid;
  justify-items: center;
  gap: 5px;
  font-size: 12px;
}

.dock .app-icon {
  width: 60px;
}

.shield {
  display: grid;
  grid-template-rows: 1fr 1fr auto;
  justify-items: center;
  gap: 20px;
  padding-inline: 28px;
  background: #141a36;
  text-align: center;
}

.shield svg {
  align-self: end;
}

.shield h1 {
  font-size: 24px;
}

.shield p {
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 17px;
}

.shield button {
  width: 100%;
  height: 56px;
  border-radius: 28px;
  background: var(--accent);
  color: #141a36;
  font:
    17px Figtree-SemiBold,
    sans-serif;
}

.feed article {
  margin: 10px 0 22px;
}

.post-author {
  height: 34px;
  margin-bottom: 10px;
  background:
    radial-gradient(circle, currentColor 16px, transparent 17px) 0 / 34px 34px
      no-repeat,
    linear-gradient(var(--control) 0 0) 44px 5px / 110px 9px no-repeat,
    linear-gradient(var(--card) 0 0) 44px 20px / 70px 9px no-repeat;
}

.post-image {
  aspect-ratio: 4 / 3;
  border-radius: 18px;
  background: linear-gradient(150deg, currentColor, #2b2160);
}
