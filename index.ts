// First, since the ciphers look for a source of randomness as they load.
import "@/services/device/randomness";
import "@/stores/backgroundWork";
import "@/components/ui/iconFont";
import "@/stores/earlyLaunch";
import "expo-router/entry";
