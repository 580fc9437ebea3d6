/** Inside an iframe, the app's window dimensions and its modals are those of a phone too. */
export function PhoneFrame() {
  return (
    <main className="phone-frame">
      <iframe title="Crosspaws" src={window.location.href} />
      <span>The handle on the right edge opens the test logins and the demo controls.</span>
    </main>
  );
}
