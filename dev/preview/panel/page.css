body {
  background:
    radial-gradient(60% 70% at 22% 100%, #0b3f4e, transparent) fixed,
    radial-gradient(60% 60% at 10% 0%, #1b2045, transparent) fixed #080b16;
}

.page {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 48px;
  padding: 24px;
}

.phone-frame {
  position: sticky;
  top: 24px;
  flex: none;
  box-sizing: content-box;
  overflow: hidden;
  border: 11px solid #000;
  border-radius: 58px;
  background: #000;
  box-shadow:
    0 0 0 2px #39404f,
    0 30px 80px rgb(0 0 0 / 55%);
}

.phone-frame[data-size='320x568'] {
  border-width: 44px 11px;
  border-radius: 40px;
}

.phone-frame iframe {
  position: absolute;
  border: 0;
  transform-origin: 0 0;
}

.panel {
  flex: 0 1 680px;
  font-size: 14px;
}

.panel-header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 14px;
}

.panel-header h1 {
  font-size: 19px;
  line-height: 1.1;
}

.panel-header p {
  color: var(--text-secondary);
}

.logo {
  width: 40px;
  height: 40px;
  border-radius: 24%;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(310px, 1fr));
  align-items: start;
  gap: 10px;
}

.columns > div {
  display: grid;
  grid-template-columns: 100%;
  gap: 10px;
}

@media (max-width: 820px) {
  .page {
    flex-wrap: wrap;
  }

  .phone-frame {
    position: relative;
    top: 0;
  }
}
