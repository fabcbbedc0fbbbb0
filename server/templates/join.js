const selectAll = (selector) => document.querySelectorAll(selector);

const setVisible = (selector, isVisible) => {
  for (const element of selectAll(selector)) element.hidden = !isVisible;
};

const showLanguage = (tag) => {
  document.documentElement.lang = tag;
  for (const page of selectAll("main")) page.hidden = page.lang !== tag;
  for (const button of selectAll("nav button")) {
    button.setAttribute("aria-pressed", button.lang === tag);
  }
};

// The token is in the fragment, so only this script can read it.
const showLink = () => {
  const isValid = /^#[0-9a-f]{64}$/.test(location.hash);
  setVisible(".valid-link", isValid);
  setVisible(".invalid-link", !isValid);
  for (const anchor of selectAll(".open-app")) {
    anchor.href = `virada://join${location.hash}`;
  }
  for (const code of selectAll("code")) code.textContent = location.href;
};

const showCopyResult = (isCopied) => {
  setVisible(".copy-success", isCopied);
  setVisible(".copy-failure", !isCopied);
};

const copyLink = async () => {
  try {
    await navigator.clipboard.writeText(location.href);
    showCopyResult(true);
  } catch {
    // The browsers inside messaging apps often deny clipboard access.
    showCopyResult(false);
  }
};

for (const button of selectAll("nav button")) {
  button.addEventListener("click", () => showLanguage(button.lang));
}
for (const button of selectAll(".copy-link")) {
  button.addEventListener("click", copyLink);
}
window.addEventListener("hashchange", showLink);

showLanguage(navigator.language.startsWith("pt") ? "pt-BR" : "en");
showLink();
