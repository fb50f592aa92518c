#!/bin/sh
# A signing program on OpenSSL's GOST engine. Its signatures are not qualified.
# Usage: openssl-signer.sh --facility ID --certificate ID --format detached|attached
set -eu
key_path="$HOME/$2/$4"
[ -f "$key_path.pem" ] || exit 10
export OPENSSL_CONF="${0%/*}/openssl.cnf"
openssl x509 -in "$key_path.pem" -checkend 0 >/dev/null || exit 11
attach_option=
[ "$6" = detached ] || attach_option=-nodetach
exec openssl cms -sign -binary -cades -md md_gost12_256 $attach_option \
	-signer "$key_path.pem" -inkey "$key_path.key" -outform DER
