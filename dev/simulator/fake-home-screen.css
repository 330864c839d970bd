.home-screen {
  display: flex;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  width: 100%;
  padding: 18px 8px 14px;
  border-radius: 28px;
  background:
    radial-gradient(120% 70% at 100% 100%, #1462c4, transparent),
    radial-gradient(110% 60% at 0 0, #076d8c, transparent), #14225c;
  color: #fff;
}

.home-screen button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.home-clock {
  padding: 0 12px;
}

.home-clock time {
  display: block;
  font:
    40px/1.1 Outfit_600SemiBold,
    sans-serif;
}

.home-widget {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
}

.home-widget-actions {
  display: flex;
  gap: 16px;
  font-size: 11px;
}

.home-icons {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  place-items: start center;
  row-gap: 12px;
}

.home-icons > div {
  position: relative;
}

.home-icons .home-remove {
  position: absolute;
  top: -4px;
  right: 4px;
  width: 18px;
  border-radius: 50%;
  background: #26282f;
}

.home-menu {
  display: grid;
  gap: 2px;
  width: 200px;
  overflow: hidden;
  border-radius: 18px;
}

.home-menu button {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 12px;
  background: #f1f0fa;
  color: #1a1b22;
}
