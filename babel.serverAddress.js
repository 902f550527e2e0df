function requireHttps(address = '') {
  if (!/^https:\/\/[^\s?#@]+$/.test(address) || !URL.canParse(address)) {
    throw new Error(
      "A release bundle needs the server's https address in PUBLIC_URL, " +
        `such as https://aulario.example.edu. It is ${address || 'not set'}.`,
    );
  }
  return address.replace(/\/+$/, '');
}

/** Writes the server's address into the app. Only the release entry reads it. */
module.exports = ({ types }) => ({
  name: 'server-address',
  visitor: {
    ReferencedIdentifier(path) {
      if (path.node.name === '__PUBLIC_URL__') {
        const address = requireHttps(process.env.PUBLIC_URL);
        path.replaceWith(types.stringLiteral(address));
      }
    },
  },
});
