// Package secret generates mailed codes and tokens, and hashes them for storage.
package secret

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
)

const codeCount = 1_000_000

// GenerateToken returns a URL-safe token with 128 random bits.
func GenerateToken() string {
	return rand.Text()
}

// HashToken returns the stored form of a token.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// GenerateCode returns six random digits.
func GenerateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(codeCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// HashCode returns the stored form of a code. It is keyed, because a plain
// hash of six digits can be reversed by enumeration.
func HashCode(key []byte, email, code string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte("code\x00" + email + "\x00" + code))
	return mac.Sum(nil)
}
